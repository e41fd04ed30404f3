import vocabulary from '../../../../../server/vocabulary/en.json';
import type { fr } from '../fr';
import { accountsMessages } from './accounts';
import { articlesMessages } from './articles';
import { commonMessages } from './common';
import { contentMessages } from './content';
import { errorsMessages } from './errors';
import { eventsMessages } from './events';
import { reportsMessages } from './reports';
import { situationMessages } from './situation';
import { warningsMessages } from './warnings';

export const en: typeof fr = {
  ...accountsMessages,
  ...articlesMessages,
  ...commonMessages,
  ...contentMessages,
  ...errorsMessages,
  ...eventsMessages,
  ...reportsMessages,
  ...situationMessages,
  ...warningsMessages,
  vocabulary,
};

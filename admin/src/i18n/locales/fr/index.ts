import vocabulary from '../../../../../server/vocabulary/fr.json';
import { accountsMessages } from './accounts';
import { articlesMessages } from './articles';
import { commonMessages } from './common';
import { contentMessages } from './content';
import { errorsMessages } from './errors';
import { eventsMessages } from './events';
import { reportsMessages } from './reports';
import { situationMessages } from './situation';
import { warningsMessages } from './warnings';

export const fr = {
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

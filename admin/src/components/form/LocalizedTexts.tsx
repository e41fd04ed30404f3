import type { ReactNode } from 'react';
import type { LocalizedText } from '../../../../src/api/schema';

/** Read-only texts, French beside English. */
export function LocalizedTexts({ texts }: { texts: (LocalizedText | null)[] }): ReactNode {
  return texts
    .filter(text => text !== null)
    .map((text, index) => (
      <div key={index} className="grid gap-x-4 wrap-anywhere whitespace-pre-line sm:grid-cols-2">
        <p lang="fr">{text.fr}</p>
        <p lang="en">{text.en}</p>
      </div>
    ));
}

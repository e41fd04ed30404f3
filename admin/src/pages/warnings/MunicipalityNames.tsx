import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipalities } from '../../hooks/useMunicipality';

const MAX_INLINE_NAME_COUNT = 2;

/** A few names in full; more as a count that expands. */
export function MunicipalityNames({ ids }: { ids: string[] }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatList } = useFormatters();
  const municipalities = useMunicipalities().filter(({ id }) => ids.includes(id));
  const names = formatList(municipalities.map(({ name }) => localize(name)));

  if (ids.length <= MAX_INLINE_NAME_COUNT) {
    return <p>{names}</p>;
  }
  return (
    <details>
      <summary className="cursor-pointer py-1 whitespace-nowrap">
        {t('warnings.municipalityCount', { count: ids.length })}
      </summary>
      <p className="max-w-xs text-xs text-secondary">{names}</p>
    </details>
  );
}

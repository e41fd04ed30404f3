import {
  mdiAlarmLightOutline,
  mdiBellCheckOutline,
  mdiCellphone,
  mdiClipboardTextOutline,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatisticsQuery } from '../../api/situation';
import type { TileSymbol } from '../../components/alerts/symbols';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useSituation } from '../../hooks/useSituation';

/** Selects the plural label for a figure that is unknown. */
const PLURAL_COUNT = 2;

interface StatisticCardProps extends TileSymbol {
  name: 'registeredDevices' | 'connectedDevices' | 'openEvents' | 'pendingReports';
  count: number | undefined;
}

function StatisticCard({ name, count, icon, tone }: StatisticCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Card
      role="listitem"
      className="grid grid-cols-[auto_1fr] content-center items-center gap-x-3 p-4 max-sm:content-start max-sm:gap-y-2"
    >
      <div className="sm:row-span-2">
        <IconTile icon={icon} tone={tone} />
      </div>
      <span className="font-title text-2xl leading-7 font-semibold">
        {count === undefined ? '—' : formatNumber(count)}
      </span>{' '}
      <span className="text-secondary max-sm:col-span-2">
        {t(`situation.${name}`, { count: count ?? PLURAL_COUNT })}
      </span>
    </Card>
  );
}

/** A figure that cannot be measured now is a dash, never its last value. */
export function StatisticCards(): ReactElement {
  const { t } = useTranslation();
  const { openEvents, freshness } = useSituation();
  const query = useStatisticsQuery(useMunicipality().id);
  const statistics = query.isSuccess && freshness !== 'stale' ? query.data : undefined;
  const eventCount = freshness === 'stale' ? undefined : openEvents.length;
  const reportCount = statistics?.pendingReportCount;

  return (
    <div
      role="list"
      aria-label={t('situation.figures')}
      className="grid grid-cols-2 gap-4 xl:grid-cols-4"
    >
      <StatisticCard
        name="registeredDevices"
        count={statistics?.registeredDeviceCount}
        icon={mdiCellphone}
        tone="info"
      />
      <StatisticCard
        name="connectedDevices"
        count={statistics?.connectedDeviceCount}
        icon={mdiBellCheckOutline}
        tone="success"
      />
      <StatisticCard
        name="openEvents"
        count={eventCount}
        icon={mdiAlarmLightOutline}
        tone={eventCount ? 'danger' : 'neutral'}
      />
      <StatisticCard
        name="pendingReports"
        count={reportCount}
        icon={mdiClipboardTextOutline}
        tone={reportCount ? 'warning' : 'neutral'}
      />
    </div>
  );
}

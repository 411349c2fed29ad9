import { useTranslation } from 'react-i18next';
import type { NoticeArea } from '@domain/inbox/notice';
import { AREA_LOOKS } from '@/components/inbox/NoticeCard';
import { ToggleRow } from '@/components/ui/Toggle';
import { useNoticeKind } from '@/hooks/settings/useNoticeKind';

export function NoticeKindRow({ area }: { area: NoticeArea }) {
  const { t } = useTranslation();
  const { isOn, set } = useNoticeKind(area);
  return (
    <ToggleRow
      {...AREA_LOOKS[area]}
      title={t(`settings.notifications.areas.${area}.title`)}
      detail={t(`settings.notifications.areas.${area}.detail`)}
      value={isOn}
      onChange={set}
    />
  );
}

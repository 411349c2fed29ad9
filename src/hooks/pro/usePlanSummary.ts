import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/state/session';
import { planStatus } from '@domain/pro/entitlement';
import { useIsPro, usePlan } from './usePlan';

/** One sentence with the plan's end date, or null for someone who was never Pro. */
export function usePlanSummary(): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const proUntil = useSession((session) => session.account?.proUntil);
  const status = planStatus(usePlan().data, useIsPro());
  return proUntil ? t(`pro.status.${status}`, { day: format.fullDay(proUntil) }) : null;
}

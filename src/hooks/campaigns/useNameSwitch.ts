import { useTranslation } from 'react-i18next';

export function useNameSwitch(showsName: boolean) {
  const { t } = useTranslation();
  return showsName
    ? ({
        title: t('campaigns.sign.showName'),
        detail: t('campaigns.sign.shown'),
        icon: 'eye-outline',
        tone: 'accent',
      } as const)
    : ({
        title: t('campaigns.sign.showName'),
        detail: t('campaigns.sign.hidden'),
        icon: 'shield-lock-outline',
        tone: 'success',
      } as const);
}

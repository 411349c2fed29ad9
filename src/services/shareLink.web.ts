import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/locales';
import { toast } from './feedback';

export async function shareLink(message: string, url: string): Promise<void> {
  await setStringAsync(`${message}\n${url}`);
  toast(i18n.t('common.linkCopied'));
}

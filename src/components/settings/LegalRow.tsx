import { useNavigation } from '@react-navigation/native';
import { legalPages } from '@content/legal';
import type { LegalPageName } from '@domain/account/legal';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';

const ICONS = {
  terms: 'file-document-outline',
  privacy: 'eye-off-outline',
  rules: 'account-group-outline',
} as const;

export function LegalRow({ page }: { page: LegalPageName }) {
  const navigation = useNavigation();
  const { title } = legalPages[page][useFormat().language];
  return (
    <ListRow
      icon={ICONS[page]}
      title={title}
      onPress={() => navigation.navigate('Legal', { page })}
    />
  );
}

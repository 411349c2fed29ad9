import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ReadView } from '@/components/ui/ReadView';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useQrCodes } from '@/hooks/business/useBusiness';
import { plainAddress } from '@domain/business/addresses';

export function QrCodeList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ReadView
      read={useQrCodes()}
      skeleton={<SkeletonCards count={1} />}
      empty={{
        icon: 'qrcode',
        tone: 'accent',
        title: t('business.code.none'),
        message: t('business.code.noneDetail'),
      }}
    >
      {(codes) => (
        <ListGroup>
          {codes.map(({ id, label, targetUrl, block }) => (
            <ListRow
              key={id}
              icon={block ? 'cancel' : 'qrcode'}
              tone={block ? 'danger' : 'accent'}
              title={label}
              detail={block ? t('business.disabled') : plainAddress(targetUrl)}
              onPress={() => navigation.navigate('QrCode', { shortCode: id })}
            />
          ))}
        </ListGroup>
      )}
    </ReadView>
  );
}

import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS } from '@/constants/layout';
import { FONT } from '@/constants/typography';
import { makeStyles } from '@/context/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  optional,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldProps & { counter?: string }>) {
  const { t } = useTranslation();
  useAnnouncement(error);
  return (
    <Stack gap={6}>
      {label ? (
        <Text variant="label">{optional ? t('common.optional', { label }) : label}</Text>
      ) : null}
      {children}
      {error || hint || counter ? (
        <Row gap={4} align="flex-start">
          {error ? <Icon name="alert-circle-outline" size={15} color="danger" /> : null}
          <Text
            variant="caption"
            color={error ? 'danger' : 'muted'}
            role={error ? 'alert' : undefined}
            aria-live="polite"
            grow
          >
            {error ?? hint}
          </Text>
          {counter ? (
            <Text variant="caption" color="muted">
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
    </Stack>
  );
}

/** The box and text that every input shares. */
export const useInputStyles = makeStyles((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  wrong: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    fontFamily: FONT.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

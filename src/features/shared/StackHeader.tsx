import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';

import { useTranslate } from '@/i18n/useTranslate';

import { IconButton } from '@/ui/Button';
import { BarHeader } from '@/ui/Header';
import { Text } from '@/ui/Text';

import { useCloseRoute } from './navigation';

export function BackButton() {
  const t = useTranslate();
  const closeRoute = useCloseRoute();
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={closeRoute} />;
}

interface StackHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function StackHeader({ title, leading = <BackButton />, trailing }: StackHeaderProps) {
  return (
    <BarHeader leading={leading} trailing={trailing}>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
    </BarHeader>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getMinuteOfDay, toLocalDate } from '@/domain/dates';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { DateTimePicker } from './DateTimePicker';
import { useToday } from './services';
import { useFormatters } from './useFormatters';

interface TimeFieldProps {
  label: string;
  detail?: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimeField({ label, detail, minuteOfDay, onChange }: TimeFieldProps) {
  const timeText = useFormatters().formatMinuteOfDay(minuteOfDay);
  // Every time of day exists on this date, and in this year the picker and `Date` share one offset.
  const pickerDate = `${useToday().slice(0, 4)}-01-10`;
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Column gap="sm">
      <Row gap="md">
        <Column fill>
          <Text variant="bodyStrong">{label}</Text>
          {detail && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </Column>
        <Chip
          icon={Clock}
          label={timeText}
          accessibilityLabel={`${label}: ${timeText}`}
          isSelected={isPicking}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(!isPicking);
          }}
        />
      </Row>
      {isPicking && (
        <DateTimePicker
          mode="time"
          value={toLocalDate(pickerDate, minuteOfDay)}
          onChange={(value) => onChange(getMinuteOfDay(value))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

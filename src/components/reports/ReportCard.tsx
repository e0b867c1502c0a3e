import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';

interface ReportCardProps {
  title: string;
  /** Says which dates the card covers. */
  caption: string;
  children: ReactNode;
}

export function ReportCard({ title, caption, children }: ReportCardProps) {
  return (
    <Card>
      <View>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      {children}
    </Card>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Heading, type ButtonProps } from '@/components/ui';

interface SectionProps {
  title: string;
  action?: ButtonProps;
  testID?: string;
  children?: ReactNode;
}

export function Section({ title, action, testID, children }: SectionProps): ReactElement {
  return (
    <View testID={testID}>
      <View className="min-h-12 flex-row items-center justify-between">
        <Heading className="flex-1">{title}</Heading>
        {action && <Button variant="text" className="-mr-2" {...action} />}
      </View>
      <View className="gap-2">{children}</View>
    </View>
  );
}

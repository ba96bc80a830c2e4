import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/banner';
import { Text } from '../../components/text';

/** Renders nothing when `message` is null. */
export function FailureBanner({
  title,
  message,
}: {
  title: string;
  message: string | null;
}): ReactNode {
  if (message === null) return null;
  return (
    <View role="alert">
      <Banner tone="danger" title={title} message={message}>
        <Text variant="small" weight="semibold">
          Your journal is unchanged.
        </Text>
      </Banner>
    </View>
  );
}

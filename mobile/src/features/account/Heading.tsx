import { View } from 'react-native';

import { IconTile, type IconName } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';

interface HeadingProps {
  icon: IconName;
  title: string;
  body?: string;
}

/** The centred top of a screen that stands outside the ledger. */
export function Heading({ icon, title, body }: HeadingProps) {
  return (
    <View className="items-center gap-2 px-2 pb-4">
      <IconTile name={icon} size={72} />
      <Text bold size="headline" role="heading" className="mt-3 text-center">
        {title}
      </Text>
      {body ? (
        <Text tone="muted" className="text-center web:text-balance">
          {body}
        </Text>
      ) : null}
    </View>
  );
}

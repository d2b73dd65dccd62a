import { View } from 'react-native';

import { Text } from '@/components/base/Text';

/** A code for someone to read out or type. */
export function CodeBox({ code, testID }: { code: string; testID: string }) {
  return (
    <View className="items-center rounded-tile border border-dashed border-accent-edge bg-accent-wash py-2.5">
      <Text bold selectable size="headline" maxFontSizeMultiplier={1.3} testID={testID} className="pl-2 tracking-[8px]">
        {code}
      </Text>
    </View>
  );
}

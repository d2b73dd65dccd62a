import { Card, Icon, type IconName, IconTile, Text } from '@/components';

interface HintProps {
  icon: IconName;
  text: string;
  onPress?: () => void;
  testID?: string;
}

/** One sentence under a trip's totals: what belongs here, or what to do next. */
export function Hint({ icon, text, ...card }: HintProps) {
  return (
    <Card {...card} className="mt-1.5 flex-row items-center gap-3 py-3">
      <IconTile name={icon} />
      <Text size="support" tone={card.onPress ? 'ink' : 'muted'} className="flex-1">
        {text}
      </Text>
      {card.onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Card>
  );
}

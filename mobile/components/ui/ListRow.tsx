import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => unknown;
}

const row = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  destructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={destructive ? 'danger' : 'primary'} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className={value ? 'max-w-full grow' : 'flex-1'}>
          <Text variant="prose" tone={destructive ? 'danger' : 'ink'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text tone="muted" className="max-w-full">
            {value}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="hint" />)}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={`${row} active:bg-sunken`}>
      {content}
    </Pressable>
  ) : (
    <View className={row}>{content}</View>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-line" />;
}

/** A card of rows with a line between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

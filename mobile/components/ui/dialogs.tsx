import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { t } from '@/lib/i18n';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { SheetHeader } from './SheetParts';
import { Text } from './Text';

interface Dialog {
  kind: 'sheet' | 'dialog';
  title: string;
  content: ReactElement;
  dismiss: () => void;
}

const useDialog = create<{ open?: Dialog }>(() => ({}));

/** Shows one dialog at a time, and resolves with its answer, or `undefined` if it is dismissed. */
function ask<Answer>(
  kind: Dialog['kind'],
  title: string,
  render: (answer: (value?: Answer) => void) => ReactElement,
): Promise<Answer | undefined> {
  dismissDialog();
  return new Promise((resolve) => {
    const answer = (value?: Answer): void => {
      useDialog.setState({ open: undefined });
      resolve(value);
    };
    useDialog.setState({ open: { kind, title, content: render(answer), dismiss: () => answer() } });
  });
}

export function dismissDialog(): void {
  useDialog.getState().open?.dismiss();
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconName;
}

/** Asks a yes-or-no question. `Alert.alert` does nothing in a browser. */
export async function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive = false,
  icon = destructive ? 'warning-outline' : 'help-circle-outline',
}: Question): Promise<boolean> {
  const confirmed = await ask<true>('dialog', title, (answer) => (
    <ScrollView contentContainerClassName="items-center gap-2 p-5">
      <IconDisc icon={icon} size={56} tone={destructive ? 'danger' : 'primary'} />
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
      <View className="mt-3 flex-row flex-wrap gap-3 self-stretch">
        <Button
          variant="outline"
          label={cancelLabel}
          onPress={() => answer()}
          className="max-w-full grow"
        />
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
          className="max-w-full grow"
        />
      </View>
    </ScrollView>
  ));
  return confirmed ?? false;
}

export interface MenuOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  destructive?: boolean;
  selected?: boolean;
}

/** Offers a menu, and resolves with the chosen value. Options that are `false` are left out. */
export function chooseAction<const Value>(
  title: string,
  options: readonly (MenuOption<Value> | false | null | undefined)[],
): Promise<Value | undefined> {
  return ask<Value>('sheet', title, (answer) => (
    <>
      <SheetHeader title={title} onClose={() => answer()} />
      <ScrollView contentContainerClassName="pb-3">
        {options.map(
          (option, index) =>
            option && (
              <ListRow
                key={index}
                title={option.label}
                icon={option.icon}
                destructive={option.destructive}
                trailing={option.selected ? <Icon name="checkmark" color="link" /> : false}
                onPress={() => answer(option.value)}
              />
            ),
        )}
      </ScrollView>
    </>
  ));
}

export function DialogHost(): ReactElement | null {
  const open = useDialog((state) => state.open);
  if (!open) return null;
  return (
    <Overlay kind={open.kind} label={open.title} onClose={open.dismiss}>
      {open.content}
    </Overlay>
  );
}

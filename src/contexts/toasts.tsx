import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Icon, Rise, Text } from '@/components/ui';

import { requiredContext } from './requiredContext';

interface Toast {
  text: string;
  isProblem?: boolean;
  onUndo?(): void;
}

const SHOWN_MS = { plain: 3000, toReadOrAnswer: 7000 };

const [ShowToast, useShowToast] = requiredContext<(toast: Toast | null) => void>('A toast');
export { useShowToast };

const styles = StyleSheet.create({
  tapsPassThrough: { pointerEvents: 'none' },
  onlyContentTakesTaps: { pointerEvents: 'box-none' },
});

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => setToast(null),
      toast.onUndo || toast.isProblem ? SHOWN_MS.toReadOrAnswer : SHOWN_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const undo = (): void => {
    toast?.onUndo?.();
    setToast(null);
  };

  return (
    <ShowToast value={setToast}>
      {children}
      <View
        role="status"
        className="absolute inset-x-4 items-center"
        style={[
          toast?.onUndo ? styles.onlyContentTakesTaps : styles.tapsPassThrough,
          { top: top + 8 },
        ]}
      >
        {toast && (
          <View className="max-w-full">
            <Rise key={toast.text} durationMs={300}>
              <View className="min-h-14 max-w-[560px] flex-row items-center gap-3 rounded-toast border border-outline bg-raised px-3 py-1.5">
                <View className="rounded-full bg-well p-2">
                  <Icon
                    icon={toast.isProblem ? 'warning' : 'check'}
                    tone={toast.isProblem ? 'amber' : 'green'}
                  />
                </View>
                <Text className="shrink pr-1">{toast.text}</Text>
                {toast.onUndo && <Button label="Undo" onPress={undo} />}
              </View>
            </Rise>
          </View>
        )}
      </View>
    </ShowToast>
  );
}

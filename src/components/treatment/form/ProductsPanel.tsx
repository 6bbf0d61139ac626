import { MAX_PRODUCTS, productTitle, productValuesOf, type FormValues } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { Button, Heading, Panel } from '@/components/ui';
import { useConfirm } from '@/contexts/confirmations';

import { useOpenDraft } from './draftContext';
import { ProductFields } from './ProductFields';

export function ProductsPanel(): ReactNode {
  const { fields, append, remove } = useFieldArray<FormValues>({ name: 'products' });
  const { getValues } = useFormContext<FormValues>();
  const { goTo } = useOpenDraft();
  const confirm = useConfirm();

  function add(): void {
    append(productValuesOf(), { shouldFocus: false });
    goTo(`products.${fields.length}.pesticide`);
  }

  function askToRemove(index: number): void {
    const { rateUnit, autofilled, ...typed } = getValues(`products.${index}`);
    if (Object.values(typed).every((text) => text === '')) return remove(index);
    confirm({
      title: 'Remove this product?',
      text: `${typed.pesticide || 'It'} will be taken out of the mix.`,
      confirmLabel: 'Remove',
      onConfirm: () => remove(index),
    });
  }

  return (
    <Panel order={1} className="gap-3 p-4">
      {fields.map(({ id }, index) => {
        const title = productTitle(index, fields.length);
        return (
          <View
            key={id}
            role="group"
            aria-label={title}
            className={`gap-2 ${index > 0 ? 'border-t border-line pt-2' : ''}`}
          >
            <View className="flex-row items-center justify-between">
              <Heading>{title}</Heading>
              {fields.length > 1 && (
                <Button
                  label="Remove"
                  subject={title.toLowerCase()}
                  variant="quiet"
                  onPress={() => askToRemove(index)}
                />
              )}
            </View>
            <ProductFields index={index} />
          </View>
        );
      })}
      {fields.length < MAX_PRODUCTS && (
        <Button label="Add a product to the mix" icon="add" className="self-start" onPress={add} />
      )}
    </Panel>
  );
}

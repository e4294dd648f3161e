import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { optionalBarcodeSchema } from '../../components/form/barcodeSchema';
import { FormField } from '../../components/form/FormField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { getText } from '../../localization/text';

interface BarcodeFormProps {
  isLookingUp: boolean;
  onSubmit: (normalizedBarcode: string) => void;
  onBack: () => void;
}

const formSchema = z.object({
  barcode: optionalBarcodeSchema.pipe(z.string(getText('validation.textRequired'))),
});

export function BarcodeForm({ isLookingUp, onSubmit, onBack }: BarcodeFormProps) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { barcode: '' } });
  const submitForm = () => void form.handleSubmit(({ barcode }) => onSubmit(barcode))();
  useAndroidBack(true, onBack);

  return (
    <Screen
      header={<ScreenHeader title={getText('scanner.typeBarcode')} onBack={onBack} />}
      footer={
        <Button title={getText('scanner.lookUp')} onPress={submitForm} isLoading={isLookingUp} />
      }
    >
      <Card>
        <FormField
          control={form.control}
          name="barcode"
          label={getText('foodEditor.barcode')}
          hint={getText('scanner.barcodeHint')}
          keyboardType="number-pad"
          returnKeyType="search"
          autoFocus
          onSubmitEditing={submitForm}
        />
      </Card>
    </Screen>
  );
}

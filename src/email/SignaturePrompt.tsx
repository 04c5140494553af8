import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField, NAME_KEYBOARD } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { nameSchema } from '../../domain/inputs';
import { useAction } from '../../hooks/useAction';

const resolver = zodResolver(z.object({ name: nameSchema }));

export function SignaturePrompt({
  onSign,
}: {
  onSign(name: string): Promise<void>;
}) {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { name: '' } });
  const sign = useAction(form.handleSubmit(({ name }) => onSign(name)));
  return (
    <>
      <FormField
        {...NAME_KEYBOARD}
        control={form.control}
        name="name"
        label={t('email.yourName')}
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => sign.run()}
        trailing={
          <Button look="quiet" label={t('email.sign')} onPress={sign.run} />
        }
      />
      <Notice tone="danger" text={sign.problem} />
    </>
  );
}

import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Notice } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { TextField } from '../../../components/form/text-field';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useServices } from '../../../context/services-context';
import type { WorkshopDetails } from '../../../domain/commissions/workshop-details';
import { pickMarkImage } from '../../../services/makers-mark';
import { MarkImage } from './mark-image';

export function MarkFields(): ReactNode {
  const { control } = useFormContext<WorkshopDetails>();
  return (
    <Card>
      <TextField
        control={control}
        name="markText"
        label="Initials or short mark"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <MarkImageField />
    </Card>
  );
}

function MarkImageField(): ReactNode {
  const services = useServices();
  const { field } = useController<WorkshopDetails, 'markJpegBase64'>({ name: 'markJpegBase64' });
  const [status, setStatus] = useState<'idle' | 'picking' | 'failed'>('idle');

  async function chooseImage(): Promise<void> {
    setStatus('picking');
    try {
      field.onChange(await pickMarkImage(services));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  if (field.value !== null) {
    return (
      <Row>
        <MarkImage jpegBase64={field.value} size={72} />
        <Text variant="small" color="textSecondary" isFlexible>
          Printed in place of the initials. A picture on plain white looks best.
        </Text>
        <IconButton
          icon={Trash}
          label="Remove picture"
          variant="plain"
          onPress={() => field.onChange(null)}
        />
      </Row>
    );
  }
  return (
    <>
      <Button
        icon={ImagePlus}
        label="Use a picture"
        variant="secondary"
        isBusy={status === 'picking'}
        onPress={chooseImage}
      />
      {status === 'failed' && (
        <Notice tone="danger" message="That picture could not be read. Try another one." />
      )}
    </>
  );
}

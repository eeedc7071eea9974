import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../lib/limits';
import { layout } from '../../styles/theme';
import Card from '../ui/Card';
import FormField from '../forms/FormField';
import Sheet from '../sheets/Sheet';
import Stars from '../ui/Stars';
import SubmitRow from '../forms/SubmitRow';
import Text from '../ui/Text';

/** It takes the `sheetProps` of `useReplyEditor`. */
export default function ReplySheet({ review, control, isLoading, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('reviews');

  return (
    <Sheet
      title={t('reply.title', { name: review?.author_name })}
      subtitle={t('reply.subtitle')}
      isDismissible={!isLoading}
      {...sheetProps}
    >
      <Card variant="inset">
        <View style={layout.row}>
          <Stars rating={review?.rating} />
        </View>
        {review?.text ? <Text numberOfLines={3}>{review.text}</Text> : null}
      </Card>
      <FormField
        control={control}
        name="text"
        rules={{ validate: (text) => text.trim() !== '' || t('reply.required') }}
        label={t('reply.label')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <SubmitRow control={control} label={t('reply.submit')} onPress={onSubmit} />
    </Sheet>
  );
}

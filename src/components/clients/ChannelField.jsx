import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChannels } from '../../hooks/queries/clients/clients';
import { formatChannel, OWN_CHANNELS } from '../../lib/clients/clientText';
import { MAX_CHANNEL_LENGTH } from '../../lib/limits';
import { styles } from '../../styles/components/clients/ChannelField.styles';
import FieldFrame from '../forms/FieldFrame';
import TextField from '../forms/TextField';
import Chip from '../ui/controls/Chip';

/** How an outside booking arrived. Pressing the selected chip clears it. Props: `value`, `onChange`. */
export default function ChannelField({ value = '', onChange }) {
  const { t } = useTranslation('clients');
  const [isReseller, setIsReseller] = useState(value !== '' && !OWN_CHANNELS.includes(value));
  const channels = useChannels({ enabled: isReseller }).data?.items ?? [];
  const resellers = channels.filter((channel) => ![...OWN_CHANNELS, value].includes(channel));

  function toggleChannel(channel) {
    setIsReseller(false);
    onChange(channel === value ? '' : channel);
  }

  function toggleReseller() {
    setIsReseller(!isReseller);
    onChange('');
  }

  return (
    <>
      <FieldFrame label={t('channel.label')}>
        <View role="radiogroup" aria-label={t('channel.label')} style={styles.chips}>
          {OWN_CHANNELS.map((channel) => (
            <Chip
              key={channel}
              label={formatChannel(channel)}
              isSelected={!isReseller && value === channel}
              onPress={() => toggleChannel(channel)}
            />
          ))}
          <Chip label={t('channel.reseller')} isSelected={isReseller} onPress={toggleReseller} />
        </View>
      </FieldFrame>
      {isReseller ? (
        <View>
          <TextField
            label={t('channel.resellerName')}
            placeholder={t('channel.resellerPlaceholder')}
            value={value}
            onChange={onChange}
            maxLength={MAX_CHANNEL_LENGTH}
            autoCapitalize="words"
            returnKeyType="done"
          />
          <View style={styles.chips}>
            {resellers.map((name) => (
              <Chip key={name} label={name} onPress={() => onChange(name)} />
            ))}
          </View>
        </View>
      ) : null}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { MAX_PINNED_FONT_SCALE } from '../base/fontScale';
import Icon from '../base/Icon';
import IconButton from '../controls/IconButton';
import InputBox, { type InputBoxProps } from './InputBox';

interface Props extends Omit<
  InputBoxProps,
  'leading' | 'trailing' | 'isInvalid'
> {
  onChangeText(text: string): void;
}

export default function SearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      {...props}
      leading={<Icon name="magnify" tone="muted" />}
      trailing={
        props.value ? (
          <IconButton
            icon="close"
            label={t('actions.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        ) : null
      }
    />
  );
}

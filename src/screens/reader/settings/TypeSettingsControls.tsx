import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { SwitchRow } from '../../../components/MenuRow';
import { createOptions } from '../../../components/options';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SliderRow } from '../../../components/SliderRow';
import { Typography } from '../../../components/Typography';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import type { Preferences } from '../../../lib/preferences/preferences';
import { SPACING_PRESETS, TYPE_SETTING_RANGES } from '../../../lib/typesetting/settings';
import { selectPreferences, updatePreferences } from '../../../store/preferencesSlice';
import { ThemePicker } from './ThemePicker';

function SegmentedRow<Value>(props: ComponentProps<typeof SegmentedControl<Value>>) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 px-gutter py-1">
      <Typography aria-hidden className="grow">
        {props.label}
      </Typography>
      <View className="min-w-[50%]">
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

/** Every control of the page's look. It needs no open work, so Settings shows it too. */
export function TypeSettingsControls() {
  const dispatch = useAppDispatch();
  const strings = useStrings(readerStrings).type;
  const preferences = useAppSelector(selectPreferences);
  const { size, lineSpacing, charSpacing } = preferences;
  const applyChanges = (changes: Partial<Preferences>) => dispatch(updatePreferences(changes));
  const presetOptions = createOptions(strings.presets);
  const selectedPreset = presetOptions.find(({ value }) => {
    const preset = SPACING_PRESETS[value];
    return preset.lineSpacing === lineSpacing && preset.charSpacing === charSpacing;
  });

  return (
    <View className="gap-0.5">
      <View className="px-gutter">
        <SegmentedControl
          label={strings.typeface}
          options={createOptions(strings.typefaces)}
          value={preferences.typeface}
          onChange={typeface => applyChanges({ typeface })}
        />
      </View>
      <SliderRow
        {...TYPE_SETTING_RANGES.size}
        label={strings.size}
        value={size}
        valueText={`${size} pt`}
        onChange={value => applyChanges({ size: value })}
      />
      <View className="px-gutter">
        <SegmentedControl
          label={strings.spacing}
          options={presetOptions}
          value={selectedPreset?.value ?? null}
          onChange={preset => applyChanges(SPACING_PRESETS[preset])}
        />
      </View>
      <SliderRow
        {...TYPE_SETTING_RANGES.lineSpacing}
        label={strings.lineSpacing}
        value={lineSpacing}
        valueText={lineSpacing.toFixed(1)}
        onChange={value => applyChanges({ lineSpacing: value })}
      />
      <SliderRow
        {...TYPE_SETTING_RANGES.charSpacing}
        label={strings.charSpacing}
        value={charSpacing}
        valueText={charSpacing.toFixed(2)}
        onChange={value => applyChanges({ charSpacing: value })}
      />
      <SegmentedRow
        label={strings.margins}
        options={createOptions(strings.marginSizes)}
        value={preferences.margins}
        onChange={margins => applyChanges({ margins })}
      />
      <ThemePicker onChange={theme => applyChanges({ theme })} />
      <SwitchRow
        label={strings.furigana}
        isOn={preferences.furigana}
        onChange={furigana => applyChanges({ furigana })}
      />
      <SwitchRow
        label={strings.rubyGloss}
        isOn={preferences.rubyGloss}
        onChange={rubyGloss => applyChanges({ rubyGloss })}
      />
      <SwitchRow
        label={strings.tapFlip}
        description={strings.tapFlipDescription}
        isOn={preferences.tapFlip}
        onChange={tapFlip => applyChanges({ tapFlip })}
      />
      <SegmentedRow
        label={strings.pageAnimation}
        options={createOptions(strings.pageAnimations)}
        value={preferences.pageAnimation}
        onChange={pageAnimation => applyChanges({ pageAnimation })}
      />
    </View>
  );
}

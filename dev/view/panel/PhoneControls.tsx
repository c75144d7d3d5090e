import { screenSizes, type ScreenSize } from '../../model/screenSizes';
import { Switch } from '../Switch';
import { useDesk } from '../useDesk';
import { Group, Select } from './parts';

const sizeLabels = { small: 'Small, 320 dp', usual: 'Usual, 412 dp', tablet: 'Tablet, 800 dp' };
const languages: Record<string, string> = {
  'en-GB': 'English (UK)',
  'en-US': 'English (US)',
  'es-ES': 'Español',
  'fr-FR': 'Français',
  'de-DE': 'Deutsch',
};

export function PhoneControls() {
  const desk = useDesk();
  const { phone, extras } = desk;
  const { state } = phone;
  const sizes = Object.keys(screenSizes) as ScreenSize[];

  return (
    <Group title="Change the phone">
      <Switch
        label="Older phone"
        detail="Home and the shade slip past the shield"
        on={state.swipesEscape}
        onChange={(swipesEscape) => phone.set({ swipesEscape })}
      />
      <div className="control-row">
        <Switch
          label="Screen reader"
          on={state.screenReaderOn}
          onChange={(screenReaderOn) => phone.set({ screenReaderOn })}
        />
        <Switch
          label="200% text"
          on={state.largeText}
          onChange={(largeText) => phone.set({ largeText })}
        />
      </div>
      {state.screenReaderOn && <small>Tab to the ghost, then press Enter</small>}
      <div className="control-row">
        <Select
          label="Screen"
          options={sizeLabels}
          value={sizes.find((size) => screenSizes[size].width === state.size.width) ?? 'usual'}
          onChange={(size) => phone.set({ size: screenSizes[size] })}
        />
        <Select
          label="Language"
          options={languages}
          value={extras.language}
          onChange={(language) => desk.whileAway(() => desk.set({ language }))}
        />
      </div>
    </Group>
  );
}

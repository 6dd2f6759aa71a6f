import moment from 'moment';
import { createOptions } from '../../../src/components/options';
import { SCENARIO_OPTIONS, type ScenarioSettings, type SettingName } from '../../scenario';
import { clearBrowserStorage } from '../browserStorage';
import type { Preview } from '../Preview';
import { ListeningPanel } from './ListeningPanel';

const SETTING_LABELS: Record<Exclude<SettingName, 'user'>, string> = {
  network: 'Network',
  download: 'Download fault',
  archive: 'Works served',
  storage: 'Storage',
  plan: 'Plan',
  purchase: 'Next purchase',
  store: 'App store',
  wikipedia: 'Wikipedia',
  ai: 'On-device AI',
  voices: 'Japanese voices',
  voiceDownload: 'Voice download',
  microphone: 'Microphone',
  recognition: 'Recognition',
  locale: 'Device language',
  text: 'System text size',
};

/** The app reads these once, at launch. */
const LAUNCH_SETTINGS: SettingName[] = ['ai', 'voiceDownload', 'locale', 'text'];

function setUrlParameter(name: string, value: string) {
  const url = new URL(window.parent.location.href);
  url.searchParams.set(name, value);
  window.parent.history.replaceState(null, '', url);
}

const relaunch = () => window.parent.location.reload();

async function resetData(user: ScenarioSettings['user']) {
  await clearBrowserStorage();
  setUrlParameter('user', user);
  relaunch();
}

export function Panel({ preview }: { preview: Preview }) {
  const { scenario, clock } = preview;

  function changeSetting(name: SettingName, value: string) {
    setUrlParameter(name, value);
    scenario.updateSettings({ [name]: value });
    if (LAUNCH_SETTINGS.includes(name)) {
      relaunch();
    }
  }

  function changeDate(value: string) {
    if (value !== '') {
      setUrlParameter('date', value);
      clock.setTime(new Date(value).getTime());
    }
  }

  return (
    <>
      <h1>Fumikura preview</h1>
      {createOptions(SETTING_LABELS).map(({ value: name, label }) => (
        <label key={name}>
          {label}
          <select
            defaultValue={scenario.settings[name]}
            onChange={event => changeSetting(name, event.target.value)}
          >
            {SCENARIO_OPTIONS[name].map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Date
        <input
          type="datetime-local"
          defaultValue={moment(clock.getTime()).format('YYYY-MM-DDTHH:mm')}
          onChange={event => changeDate(event.target.value)}
        />
      </label>
      <ListeningPanel fakes={preview.services} />
      <h2>Data</h2>
      <button onClick={() => resetData('returning')}>Load a returning reader</button>
      <button onClick={() => resetData('new')}>Erase all data</button>
    </>
  );
}

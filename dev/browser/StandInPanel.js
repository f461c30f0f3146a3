import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { useRuntime, useSites } from '../../hooks/runtime';
import { computeQrText } from '../fixtures/qrCode';
import { POSITIONS, SETTINGS } from './panelSettings';

// The demo organisation's secret, which `npm run dev` reads from its development database.
const QR_SECRET = process.env.EXPO_PUBLIC_DEMO_QR_SECRET;

const STYLE = `
  .stand-ins { position: fixed; top: 0; left: 50%; transform: translateX(-50%); z-index: 10000;
    font: 13px system-ui; color: #fff; background: #3b4252; border-radius: 0 0 8px 8px; }
  .stand-ins summary { padding: 1px 10px; font-size: 11px; cursor: pointer; }
  .stand-ins[open] { width: 280px; box-shadow: 0 4px 16px #0006; }
  .stand-ins form { display: grid; gap: 6px; padding: 6px 10px 10px; }
  .stand-ins label { display: flex; justify-content: space-between; align-items: center; gap: 8px; }
  .stand-ins p { display: flex; gap: 6px; margin: 0; }
  .stand-ins p > * { flex: 1; min-width: 0; padding: 5px; }`;

function Choice({ title, labels, onChange }) {
  return (
    <label>
      {title}
      <select onChange={({ target }) => onChange(target.selectedIndex)}>
        {labels.map((label, index) => (
          <option key={index}>{label}</option>
        ))}
      </select>
    </label>
  );
}

/** Controls the stand-ins. It is plain HTML, so that it stays above the app's sheets and dialogs. */
export function StandInPanel({ phone }) {
  const { clock } = useRuntime();
  const sites = useSites();
  const [choice, setChoice] = useState({ siteIndex: 0, positionIndex: 0 });
  const [codeText, setCodeText] = useState('');
  const site = sites[choice.siteIndex] ?? sites[0];

  useEffect(() => {
    if (site) phone.location.setPosition(Object.values(POSITIONS)[choice.positionIndex](site));
  }, [phone, site, choice.positionIndex]);

  function feedCode(event, text) {
    event.target.closest('details').open = false;
    phone.camera.feedCode(text);
  }

  const feedSiteCode = (isStale) => (event) =>
    feedCode(event, computeQrText({ qrSecret: QR_SECRET, site, time: clock.now(), isStale }));

  return createPortal(
    <details className="stand-ins">
      <style>{STYLE}</style>
      <summary>Stand-ins</summary>
      <form onSubmit={(event) => event.preventDefault()}>
        <Choice
          title="Site"
          labels={sites.map(({ name }) => name)}
          onChange={(siteIndex) => setChoice({ ...choice, siteIndex })}
        />
        <Choice
          title="Location"
          labels={Object.keys(POSITIONS)}
          onChange={(positionIndex) => setChoice({ ...choice, positionIndex })}
        />
        {SETTINGS.map(({ title, values, apply }) => (
          <Choice
            key={title}
            title={title}
            labels={Object.keys(values)}
            onChange={(index) => apply(phone, Object.values(values)[index])}
          />
        ))}
        <p>
          <button disabled={!site} onClick={feedSiteCode(false)}>
            Feed live code
          </button>
          <button disabled={!site} onClick={feedSiteCode(true)}>
            Feed stale code
          </button>
        </p>
        <p>
          <input
            aria-label="Code text"
            placeholder="Any code text"
            value={codeText}
            onChange={({ target }) => setCodeText(target.value)}
          />
          <button onClick={(event) => feedCode(event, codeText)}>Feed this text</button>
        </p>
        <p>
          <button onClick={phone.push.emitApproved}>Push “approved”</button>
        </p>
      </form>
    </details>,
    document.body,
  );
}

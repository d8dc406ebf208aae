import { useEffect, useState } from 'react';

import { apiUrl } from './apiUrl';
import { browserDevice } from './stubs/browserDevice';

interface Login {
  email: string;
  description: string;
}

const PICKER_STYLE = {
  position: 'fixed',
  top: 2,
  left: '50%',
  width: 104,
  marginLeft: -52,
  fontSize: 11,
  opacity: 0.75,
} as const;

async function switchLogin(email: string) {
  const response = await fetch(`${apiUrl}/dev/sessions?email=${encodeURIComponent(email)}`, { method: 'POST' });
  const { token } = (await response.json()) as { token: string };
  await browserDevice.storage.removeItem('account');
  await browserDevice.secureStorage.setItem('token', token);
  window.location.reload();
}

/** Signs in as a seeded account without a code. */
export function LoginPicker() {
  const [logins, setLogins] = useState<Login[]>([]);

  useEffect(() => {
    void fetch(`${apiUrl}/dev/logins`).then(async (response) => setLogins((await response.json()) as Login[]));
  }, []);

  return (
    <select
      aria-label="Test login"
      value=""
      style={PICKER_STYLE}
      onChange={(event) => void switchLogin(event.target.value)}
    >
      <option value="" label="Test login…" />
      {logins.map(({ email, description }) => (
        <option key={email} value={email} label={`${description} (${email})`} />
      ))}
    </select>
  );
}

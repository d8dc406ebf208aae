import { features } from '../src/app/features';
import { renderApp } from './renderApp';

let ScreenContent;

function TestScreen() {
  return <ScreenContent />;
}

features.push({ screens: [{ name: 'Test', component: TestScreen }] });

/** Mounts the whole app and opens a screen that renders `Content`, for a component that several screens share. */
export async function renderScreen(Content, options?) {
  ScreenContent = Content;
  const app = await renderApp(options);
  await app.navigate('Test');
  return app;
}

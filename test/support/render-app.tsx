import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { resetScreenStores } from '../../src/context/screen-store';
import { ServicesProvider } from '../../src/context/services-context';

/** A query can start another: start-up, a screen's record, its tab's list. */
const MAX_QUERY_DEPTH = 5;

export { screen };

/** Starts the app on its real routes, as after a launch. */
export async function renderApp(services, initialUrl = '/') {
  resetScreenStores();
  const app = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await flushUpdates();
  return app;
}

/** Lets pending reads, writes and renders finish. */
export async function flushUpdates() {
  for (let depth = 0; depth < MAX_QUERY_DEPTH; depth += 1) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
}

/** An open sheet covers the screen, so a user can reach only what is inside it. */
function getReachableScope() {
  const sheet = screen.queryByTestId('modal');
  return sheet ? within(sheet) : screen;
}

export async function pressControl(role, name) {
  fireEvent.press(await getReachableScope().findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function selectMenuAction(label) {
  await pressButton('More actions');
  await pressButton(label);
}

/** Types into each field of `textsByLabel`, in order. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await getReachableScope().findByLabelText(label), text);
  }
  await flushUpdates();
}

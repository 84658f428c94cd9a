import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';
import { createFakeServices } from '../support/app/fake-services';
import { BUSINESS_NAME, ENTITLEMENTS, EXPIRED_CARD, MEMBERS } from '../support/app/fixtures';
import {
  renderCamera,
  renderMemberDetail,
  renderMemberEditor,
  renderPlan,
  renderReview,
  renderSettings,
} from '../support/app/flows';
import { enterSearchQuery, pressButton } from '../support/app/interactions';
import { renderApp, renderSignedInApp } from '../support/app/render-app';

const STATE_BY_ROLE: Record<string, string | null> = {
  button: null,
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
};

function renderSignIn() {
  return renderApp(createFakeServices());
}

function renderRegister() {
  return renderSignedInApp({ members: MEMBERS });
}

/** Each row renders a screen, then presses the named buttons in order. */
const SCREENS: [string, () => Promise<unknown>, (string | RegExp)[]][] = [
  ['Sign-in', renderSignIn, []],
  ['the code entry sheet', renderSignIn, [/sign-in code/]],
  ['Business setup', () => renderSignedInApp({ business: null }), []],
  ['Register', renderRegister, []],
  ['a search', () => renderRegister().then(() => enterSearchQuery('ros')), []],
  ['Expiry', renderRegister, [/^Expiry/]],
  ['Privacy', renderRegister, ['Enrol']],
  ['Document type', renderCamera, ['Back']],
  ['the camera', renderCamera, []],
  ['a captured photo', renderCamera, ['Take the photo']],
  ['a prompt', renderCamera, ['Close']],
  ['Review', () => renderReview(EXPIRED_CARD), []],
  ['Member detail', renderRegister, [/Rossi/]],
  ['the notice', renderMemberDetail, [/Read version/]],
  ['Edit', renderMemberEditor, []],
  ['the country sheet', renderMemberEditor, [/^Nationality/]],
  ['the plan offer', renderPlan, []],
  ['the current plan', () => renderPlan({ entitlement: ENTITLEMENTS.active }), []],
  ['Settings', renderSettings, []],
  ['the business editor', renderSettings, [BUSINESS_NAME]],
  ['the notice editor', renderSettings, [/^Privacy notice/]],
  ['the warning days sheet', renderSettings, [/^Expiry warning/]],
  ['a picker sheet', renderSettings, [/^Language/]],
  ['the sign-in code sheet', renderSettings, ['Sign-in code']],
  ['the sign-out sheet', renderSettings, ['Sign out']],
  ['Delete business', renderSettings, ['Delete business']],
];

function listControls() {
  return screen.container
    .queryAll(({ props, type }) => type === 'TextInput' || props.onClick !== undefined)
    .filter(element => !isHiddenFromAccessibility(element));
}

function describeControl(control: TestInstance) {
  const { accessibilityLabel, accessibilityState, role, 'aria-label': ariaLabel } = control.props;
  const texts = within(control).queryAllByText(/\S/);
  const stateName = STATE_BY_ROLE[role];
  return {
    label: ariaLabel ?? accessibilityLabel ?? texts.flatMap(text => text.children).join(' '),
    hasRole: control.type === 'TextInput' || role in STATE_BY_ROLE,
    hasState: !stateName || typeof accessibilityState[stateName] === 'boolean',
  };
}

it.each(SCREENS)(
  'gives each control of %s a role, a label and a state',
  async (_, renderScreen, buttonNames) => {
    await renderScreen();
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    const controls = listControls().map(describeControl);

    expect(controls).not.toEqual([]);
    expect(
      controls.filter(({ label, hasRole, hasState }) => !(label && hasRole && hasState)),
    ).toEqual([]);
  },
);

import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, ScrollView, TextInput } from 'react-native';
import type { TestInstance } from 'test-renderer';
import { renderMemberDetail, renderMemberEditor, renderSettings } from '../support/app/flows';
import {
  enterText,
  pressButton,
  pressControl,
  pressReturnKey,
  runAndFlush,
} from '../support/app/interactions';
import { INSETS, WINDOW } from '../support/app/phone';
import {
  getButton,
  getTopScrollView,
  listAncestors,
  sumAncestorPadding,
} from '../support/app/queries';
import { renderSignedInApp } from '../support/app/render-app';
import { buildMember } from '../support/builders';

const KEYBOARD_HEIGHT = 336;

/** Reports the window's frame to each ancestor of `element` that measures itself. */
async function layOutAncestors(element: TestInstance) {
  for (const ancestor of listAncestors(element).filter(({ props }) => props.onLayout)) {
    await fireEvent(ancestor, 'layout', { nativeEvent: { layout: WINDOW }, persist() {} });
  }
}

async function emitKeyboardEvent(eventName: string) {
  const endCoordinates = { screenY: WINDOW.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  await runAndFlush(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

function listFocusedLabels() {
  const inputs = jest.mocked(TextInput.prototype.focus).mock.contexts as TestInstance[];
  return inputs.map(input => input.props['aria-label']);
}

describe.each([
  ['a screen', renderMemberEditor],
  ['a sheet', () => renderSettings().then(() => pressButton(/^Expiry warning/))],
])('the primary action of %s', (_, renderForm) => {
  function getBottomPadding() {
    return sumAncestorPadding(getButton('Save'), 'paddingBottom');
  }

  beforeEach(async () => {
    await renderForm();
    await layOutAncestors(getButton('Save'));
  });

  it('rises by the height of the keyboard, less the inset that it covers', async () => {
    const initialPadding = getBottomPadding();

    await emitKeyboardEvent('keyboardWillShow');

    expect(getBottomPadding() - initialPadding).toBe(KEYBOARD_HEIGHT - INSETS.bottom);
  });

  it('returns when the keyboard closes', async () => {
    const initialPadding = getBottomPadding();
    await emitKeyboardEvent('keyboardWillShow');

    await emitKeyboardEvent('keyboardWillHide');

    expect(getBottomPadding()).toBe(initialPadding);
  });

  it('takes the first tap while the keyboard is open', () => {
    expect(getTopScrollView()).toHaveProp('keyboardShouldPersistTaps', 'handled');
  });
});

describe('when the keyboard shrinks the viewport to 300 points', () => {
  async function focusFieldAndShrinkViewport(fieldTop: number) {
    const currentTarget = {
      measureLayout: (_: unknown, onSuccess: (...frame: number[]) => void) =>
        onSuccess(0, fieldTop, WINDOW.width, 50),
    };
    await renderMemberEditor();
    await fireEvent(screen.getByLabelText('Tax code'), 'focus', { currentTarget });
    await fireEvent(getTopScrollView(), 'layout', { nativeEvent: { layout: { height: 300 } } });
  }

  it('a covered field scrolls into view, with a margin', async () => {
    await focusFieldAndShrinkViewport(600);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 374 });
  });

  it('a visible field does not move', async () => {
    await focusFieldAndShrinkViewport(100);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

describe('Return', () => {
  it("moves through a member's text fields in the order in which they are drawn", async () => {
    await renderMemberDetail(buildMember({ guardianName: 'Bianchi Marco' }));
    await pressButton('Edit');
    const labels = screen.getAllByDisplayValue(/./).map(input => input.props['aria-label']);

    for (const label of labels) {
      await pressReturnKey(label);
    }

    expect(labels).toHaveLength(9);
    expect(listFocusedLabels()).toEqual(labels.slice(1));
  });

  it.each([
    ['keeps the keyboard open between fields', 'Surname', 'submit'],
    ['closes the keyboard in the last field', 'Expiry date', 'blurAndSubmit'],
  ])('%s', async (_, label, submitBehavior) => {
    await renderMemberEditor();

    expect(screen.getByLabelText(label)).toHaveProp('submitBehavior', submitBehavior);
  });

  it('ends at the issue date of a document without expiry', async () => {
    await renderMemberEditor();

    await pressControl('checkbox', 'No expiry');

    expect(screen.getByLabelText('Issue date')).toHaveProp('returnKeyType', 'done');
  });

  it('moves from the business name to the notice', async () => {
    await renderSignedInApp({ business: null });

    await pressReturnKey('Business name');

    expect(listFocusedLabels()).toEqual(['Privacy notice']);
  });
});

it('focuses an invalid field on Save, which scrolls it into view', async () => {
  await renderMemberEditor();
  await enterText('Document number', '');

  await pressButton('Save');

  expect(listFocusedLabels().at(-1)).toBe('Document number');
});

it('closes the keyboard when a sheet opens', async () => {
  await renderMemberEditor();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton(/^Nationality/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

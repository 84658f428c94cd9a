import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

export type Name = string | RegExp;

const SURNAME_PATTERN = /^(Bianchi|Neri|Rossi|Verdi|Zanetti)/;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

/** Finds the title of the focused screen or of the open sheet. */
export function queryHeading(name: Name) {
  return screen.queryByRole('heading', { name });
}

/** An open sheet hides the toast from screen readers, which hear its announcement instead. */
export function queryToast() {
  return screen.queryByRole('alert', { includeHiddenElements: true });
}

export function listHostElements(type: string) {
  return screen.container.queryAll(element => element.type === type);
}

export function getTopScrollView() {
  return listHostElements('RCTScrollView').at(-1)!;
}

export function queryLoadingState() {
  return screen.queryByRole('progressbar', { name: 'Loading' });
}

/** The validation error or the flag of a text field. */
export function getFieldMessage(label: Name) {
  return screen.getByLabelText(label).props.accessibilityHint;
}

/** The surnames in the rows of the focused list, from top to bottom. */
export function listSurnames() {
  return screen
    .getAllByRole('button')
    .flatMap(row => within(row).queryAllByText(SURNAME_PATTERN))
    .map(text => text.children.join('').split(' ')[0]);
}

export function getSheetOverlay() {
  return screen.container.queryAll(({ props }) => props['aria-modal'])[0];
}

/** Starts at the parent of `element`. */
export function listAncestors(element: TestInstance | null): TestInstance[] {
  return element?.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

/** Jest computes no layout, so this is the least distance from `element` to a window edge. */
export function sumAncestorPadding(element: TestInstance | null, property: `padding${string}`) {
  return listAncestors(element)
    .map(({ props }) => StyleSheet.flatten(props.style)?.[property] ?? 0)
    .reduce((total, padding) => total + padding, 0);
}

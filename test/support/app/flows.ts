import type { SideReading } from '../../../src/domain/document-parser/parse-side';
import { buildMember } from '../builders';
import { buildCardSides } from '../documents/side-readings';
import { createDeferredResponse } from '../fake-transport';
import type { ServerData } from './fake-server';
import type { FakeServices } from './fake-services';
import { enterText, pressButton, pressControl, runAndFlush } from './interactions';
import { renderSignedInApp } from './render-app';

/** Goes from Register to Privacy, and ticks the box. */
export async function acknowledgeNotice() {
  await pressButton('Enrol');
  await pressControl('checkbox', 'I acknowledge');
}

export async function openDocumentType() {
  await acknowledgeNotice();
  await pressButton('Continue');
}

export async function openCamera() {
  await openDocumentType();
  await pressButton(/^ID card/);
}

export async function captureSide() {
  await pressButton('Take the photo');
  await pressButton('Continue');
}

/** Goes from Document type to Review. One side is a passport, and two are an ID card. */
export async function scanDocument(
  services: FakeServices,
  sides: SideReading[] = buildCardSides(),
) {
  services.documentReader.sides = sides;
  await pressButton(sides.length === 1 ? /^Passport/ : /^ID card/);
  while (services.documentReader.sides.length > 0) {
    await captureSide();
  }
}

export async function openReview(services: FakeServices, sides?: SideReading[]) {
  await openDocumentType();
  await scanDocument(services, sides);
}

export async function tickFlagsCheckbox() {
  await pressControl('checkbox', 'I have reviewed the flags');
}

/** Resolves with the function that lets the server accept the enrolment. */
export async function confirmWithPendingResponse({ server }: FakeServices) {
  const response = createDeferredResponse();
  server.setRoute('POST /members', response.promise);
  await pressButton('Confirm member');
  return () => runAndFlush(() => response.resolve(buildMember()));
}

export async function postponeDraft() {
  await pressButton('Close');
  await pressButton('Finish later');
}

export async function renderCamera(sides: SideReading[] = buildCardSides()) {
  const services = await renderSignedInApp();
  services.documentReader.sides = sides;
  await openCamera();
  return services;
}

export async function renderReview(sides?: SideReading[], serverData?: ServerData) {
  const services = await renderSignedInApp(serverData);
  await openReview(services, sides);
  return services;
}

export async function renderMemberDetail(member = buildMember(), serverData?: ServerData) {
  const services = await renderSignedInApp({ members: [member], ...serverData });
  await pressButton(new RegExp(member.surname));
  return services;
}

export async function renderMemberEditor() {
  const services = await renderMemberDetail();
  await pressButton('Edit');
  return services;
}

/** Leaves Edit open with an unsaved birthplace, Monza. */
export async function renderEditedMember() {
  const services = await renderMemberEditor();
  await enterText('Place of birth', 'Monza');
  return services;
}

export async function renderSettings(serverData?: ServerData) {
  const services = await renderSignedInApp(serverData);
  await pressButton('Settings');
  return services;
}

export async function renderPlan(serverData?: ServerData) {
  const services = await renderSettings(serverData);
  await pressButton(/^Plan/);
  return services;
}

/** Presses the row of Settings, then the button of its sheet. */
export async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out');
}

export async function submitSignInCode(text: string) {
  await pressButton('I already have a sign-in code');
  await enterText('Sign-in code', text);
  await pressButton('Open my register');
}

jest.mock('@/components/dom/document/PageEditorDom', () =>
  jest.requireActual('@/test/fakes/FakePageEditor'),
);

jest.mock('@/components/dom/questionForm/FormView', () =>
  jest.requireActual('@/test/fakes/FakeFormView'),
);

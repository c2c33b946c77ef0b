// Any console error or warning fails the test during which it is logged.
// A test that expects one replaces the method with `jest.spyOn`.
import { format } from 'node:util';

const problems: Error[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...args) => {
    problems.push(new Error(`console.${method}: ${format(...args)}`));
  };
}

function throwFirstProblem() {
  const [problem] = problems.splice(0);
  if (problem) throw problem;
}

afterEach(throwFirstProblem);
afterAll(throwFirstProblem);

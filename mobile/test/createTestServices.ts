import { createHeadlessServices, type TestServices } from './createHeadlessServices';
import { TestDatePicker } from './TestDatePicker';
import { TestMapView } from './TestMapView';

export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  return createHeadlessServices({ MapView: TestMapView, DatePicker: TestDatePicker, ...overrides });
}

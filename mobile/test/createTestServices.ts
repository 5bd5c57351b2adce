import { createHeadlessServices, type TestServices } from './createHeadlessServices';
import { TestDatePicker } from './standIns/TestDatePicker';
import { TestMapView } from './standIns/TestMapView';

export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  return createHeadlessServices({ MapView: TestMapView, DatePicker: TestDatePicker, ...overrides });
}

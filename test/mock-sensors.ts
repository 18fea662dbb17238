type Listener = (event: object) => void;

function mockSensor() {
  const listeners = new Set<Listener>();
  const addListener = (listener: Listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return { listeners, addListener, setUpdateInterval: () => undefined };
}

/** Stands in for expo-sensors. */
export const mockSensors = () => ({
  Accelerometer: mockSensor(),
  Gyroscope: mockSensor(),
  Magnetometer: mockSensor(),
  DeviceMotion: mockSensor(),
});

export const listenersOf = (sensor: unknown) => (sensor as { listeners: Set<Listener> }).listeners;

export const emit = (sensor: unknown, event: object) =>
  listenersOf(sensor).forEach((listener) => listener(event));

import { KitProvider } from './components/kit/KitProvider';
import { LoadingState } from './components/kit/LoadingState';

export function App() {
  return (
    <KitProvider>
      <LoadingState />
    </KitProvider>
  );
}

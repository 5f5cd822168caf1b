import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { RotateCwIcon, TriangleAlertIcon } from './icons';
import { StatusView } from './StatusView';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <StatusView
        icon={TriangleAlertIcon}
        title="Bir sorun oluştu"
        description="Favorileriniz ve kaydettiğiniz haberler yerinde duruyor."
      >
        <Button icon={RotateCwIcon} label="Yeniden dene" onPress={() => this.setState({ hasError: false })} />
      </StatusView>
    );
  }
}

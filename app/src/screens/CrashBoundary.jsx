import { Component } from 'react';
import { queryClient } from '@/data/queryClient';
import { reportCrash } from '@/device/crashReports';
import { hasNetwork } from '@/http/connection';
import Crashed from './Crashed';
import { forgetLinks } from './links';

// A class, since React has no hook for this.
class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  // The link or the cached reply that caused the crash would cause it again. Offline, the cache is all there is.
  restart = () => {
    forgetLinks();
    if (hasNetwork()) queryClient.removeQueries({ type: 'inactive' });
    this.setState({ hasCrashed: false });
  };

  render() {
    return this.state.hasCrashed ? <Crashed onRestart={this.restart} /> : this.props.children;
  }
}

export default CrashBoundary;

import { ThemeOverride } from '../../components';
import { BlockedScreen, PermissionsScreen } from '../../components/scan/BlockedScreen';
import { FailureSheet } from '../../components/scan/FailureSheet';
import { ResultSheet } from '../../components/scan/ResultSheet';
import { Viewfinder } from '../../components/scan/Viewfinder';
import { useGoBack } from '../../hooks/navigation';
import { useScanFlow } from '../../hooks/scan';

export function ScanScreen() {
  const goBack = useGoBack();
  const { flow, state } = useScanFlow();
  const { step, failure, locationStatus, record, isSending } = state;

  if (failure?.code === 'permissionsNeeded') {
    return <PermissionsScreen onContinue={flow.requestPermissions} />;
  }
  if (step === 'blocked') return <BlockedScreen failure={failure} flow={flow} onClose={goBack} />;

  return (
    <>
      <ThemeOverride scheme="dark">
        <Viewfinder
          step={step}
          locationStatus={locationStatus}
          onCode={flow.handleCode}
          onClose={goBack}
        />
      </ThemeOverride>
      {step === 'failed' && <FailureSheet failure={failure} flow={flow} onClose={goBack} />}
      {step === 'saved' && (
        <ResultSheet
          record={record}
          isSending={isSending}
          onScanAgain={flow.restart}
          onClose={goBack}
        />
      )}
    </>
  );
}

import { useEffect, useRef, useState, type ReactElement } from "react";

import { PHONE_STARTED_EVENT, type PreviewPhone } from "../phone";
import { ControlPanel } from "./ControlPanel";

interface PhoneFrameProps {
  number: number;
  initialRoute: string;
}

/** An iframe gives the app a phone's window size, which its layout depends on. */
export function PhoneFrame({ number, initialRoute }: PhoneFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PreviewPhone>();

  useEffect(() => {
    const readPhone = (): void => setPhone(frameRef.current?.contentWindow?.previewPhone);
    window.addEventListener(PHONE_STARTED_EVENT, readPhone);
    return () => window.removeEventListener(PHONE_STARTED_EVENT, readPhone);
  }, []);

  const title = `Phone ${number}`;
  return (
    <div className="phone">
      <iframe ref={frameRef} name={`phone-${number}`} title={title} src={initialRoute} />
      {phone ? <ControlPanel title={title} phone={phone} /> : <p className="panel">Starting…</p>}
    </div>
  );
}

import type { ReactNode } from "react";

import type { DatePickerProps } from "../../Services";

export function DatePicker(props: DatePickerProps): ReactNode;

const PRINT_FRAME_ID = 'print-frame';

/** Implements `device/sharing.js`: a CSV is downloaded, and a report opens the print dialog. */
export const sharing = {
	async shareCsv(fileName, text) {
		const link = document.createElement('a');
		link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
		link.download = fileName;
		link.click();
	},

	async sharePdf(fileName, html) {
		document.getElementById(PRINT_FRAME_ID)?.remove();
		const frame = Object.assign(document.createElement('iframe'), {
			id: PRINT_FRAME_ID,
			title: fileName,
			srcdoc: html,
		});
		frame.style.cssText = 'position: fixed; visibility: hidden';
		await new Promise((resolve) => {
			frame.addEventListener('load', resolve);
			document.body.append(frame);
		});
		frame.contentWindow.print();
	},
};

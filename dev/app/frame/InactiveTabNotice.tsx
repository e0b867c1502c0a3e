export function InactiveTabNotice() {
  return (
    <div className="inactive-notice">
      <h2>Doel Khata is open in another tab</h2>
      <p>Only one tab at a time can use the ledger stored in this browser.</p>
      <button className="dev-button" onClick={() => location.replace(location.pathname)}>
        Use it here
      </button>
    </div>
  );
}

package export

import "shiftmark/server/api"

// phrase is a text in every language. The literals below name no fields, so that a missing translation does not compile.
type phrase struct {
	en, es, de, tr string
}

func (p phrase) translate(language api.Language) string {
	switch language {
	case api.LanguageEs:
		return p.es
	case api.LanguageDe:
		return p.de
	case api.LanguageTr:
		return p.tr
	default:
		return p.en
	}
}

var (
	sheetTotals  = phrase{"Totals", "Totales", "Summen", "Toplamlar"}
	sheetDays    = phrase{"Days", "Días", "Tage", "Günler"}
	sheetRecords = phrase{"Records", "Fichajes", "Buchungen", "Kayıtlar"}

	titleEmployeeNo      = phrase{"Employee number", "Número de empleado", "Personalnummer", "Sicil numarası"}
	titleName            = phrase{"Name", "Nombre", "Name", "Ad soyad"}
	titleFrom            = phrase{"From", "Desde", "Von", "Başlangıç"}
	titleTo              = phrase{"To", "Hasta", "Bis", "Bitiş"}
	titleDate            = phrase{"Work date", "Día de trabajo", "Arbeitstag", "Çalışma günü"}
	titleWorkedMinutes   = phrase{"Worked minutes", "Minutos trabajados", "Arbeitszeit (Min.)", "Çalışılan (dk)"}
	titleWorkedHours     = phrase{"Worked hours", "Horas trabajadas", "Arbeitszeit (Std.)", "Çalışılan (saat)"}
	titleRegularMinutes  = phrase{"Regular minutes", "Minutos ordinarios", "Reguläre Zeit (Min.)", "Normal mesai (dk)"}
	titleRegularHours    = phrase{"Regular hours", "Horas ordinarias", "Reguläre Zeit (Std.)", "Normal mesai (saat)"}
	titleOvertimeMinutes = phrase{"Overtime minutes", "Minutos extra", "Überstunden (Min.)", "Fazla mesai (dk)"}
	titleOvertimeHours   = phrase{"Overtime hours", "Horas extra", "Überstunden (Std.)", "Fazla mesai (saat)"}
	titlePendingMinutes  = phrase{"Pending minutes", "Minutos por revisar", "Ausstehend (Min.)", "Bekleyen (dk)"}
	titlePendingHours    = phrase{"Pending hours", "Horas por revisar", "Ausstehend (Std.)", "Bekleyen (saat)"}
	titleProblemDays     = phrase{"Days with problems", "Días con incidencias", "Tage zu prüfen", "Sorunlu günler"}
	titleRemarks         = phrase{"Remarks", "Observaciones", "Hinweise", "Açıklamalar"}
	titleLocked          = phrase{"Locked", "Cerrado", "Abgeschlossen", "Kapalı"}
	titleTime            = phrase{"Time", "Hora", "Zeit", "Saat"}
	titleTimeZone        = phrase{"Time zone", "Zona horaria", "Zeitzone", "Saat dilimi"}
	titleType            = phrase{"Type", "Tipo", "Art", "Tür"}
	titleSite            = phrase{"Site", "Centro", "Arbeitsort", "İş yeri"}
	titleStatus          = phrase{"Status", "Estado", "Status", "Durum"}
	titleReason          = phrase{"Reason", "Motivo", "Grund", "Neden"}
	titleManual          = phrase{"Manual", "Manual", "Manuell", "Elle girildi"}
	titleReceivedAt      = phrase{"Received", "Recibido", "Empfangen", "Alındığı zaman"}
	titleUploadDelay     = phrase{"Upload delay (minutes)", "Retraso del envío (minutos)", "Sendeverzögerung (Min.)", "Gönderim gecikmesi (dk)"}
	titleReviewedBy      = phrase{"Reviewed by", "Revisado por", "Geprüft von", "İnceleyen"}
	titleNote            = phrase{"Note", "Nota", "Notiz", "Not"}

	wordYes          = phrase{"Yes", "Sí", "Ja", "Evet"}
	wordNo           = phrase{"No", "No", "Nein", "Hayır"}
	wordUnderReview  = phrase{"Under review", "En revisión", "In Prüfung", "İncelemede"}
	wordVoided       = phrase{"Voided", "Anulado", "Storniert", "İptal edildi"}
	wordMissingEntry = phrase{"Missing entry", "Falta entrada", "Kommen fehlt", "Giriş eksik"}
	wordMissingExit  = phrase{"Missing exit", "Falta salida", "Gehen fehlt", "Çıkış eksik"}
	wordOpenEntry    = phrase{"Still at work", "Sigue trabajando", "Noch bei der Arbeit", "Hâlâ işte"}
)

var recordTypes = map[api.RecordType]phrase{
	api.RecordTypeEntry: {"Entry", "Entrada", "Kommen", "Giriş"},
	api.RecordTypeExit:  {"Exit", "Salida", "Gehen", "Çıkış"},
}

var serverStatuses = map[api.ServerStatus]phrase{
	api.ServerStatusAccepted: {"Accepted", "Aceptado", "Angenommen", "Kabul edildi"},
	api.ServerStatusFlagged:  wordUnderReview,
	api.ServerStatusRejected: {"Rejected", "Rechazado", "Abgelehnt", "Reddedildi"},
}

var recordReasons = map[api.RecordReason]phrase{
	api.RecordReasonInvalidSignature: {"Could not be verified", "No se pudo verificar", "Nicht verifizierbar", "Doğrulanamadı"},
	api.RecordReasonDeviceRevoked:    {"Phone was replaced", "Móvil sustituido", "Handy wurde ersetzt", "Telefon değiştirildi"},
	api.RecordReasonAccountInactive:  {"Account is not active", "Cuenta no activa", "Konto ist nicht aktiv", "Hesap etkin değil"},
	api.RecordReasonInvalidCode:      {"Code not recognised", "Código no reconocido", "Code nicht erkannt", "Kod tanınmadı"},
	api.RecordReasonFutureTime:       {"Phone's clock is wrong", "Hora del móvil incorrecta", "Handy-Uhr geht falsch", "Telefonun saati yanlış"},
	api.RecordReasonExpiredCode:      {"Expired code", "Código caducado", "Code abgelaufen", "Kodun süresi dolmuş"},
	api.RecordReasonOutsideArea:      {"Outside the work area", "Fuera del área de trabajo", "Nicht im Arbeitsbereich", "Çalışma alanının dışında"},
	api.RecordReasonDuplicate:        {"Already recorded", "Ya registrado", "Bereits gebucht", "Zaten kaydedildi"},
	api.RecordReasonLateUpload:       {"Sent too late", "Enviado demasiado tarde", "Zu spät gesendet", "Çok geç gönderildi"},
	api.RecordReasonPeriodLocked:     {"Period is closed", "Periodo cerrado", "Zeitraum abgeschlossen", "Dönem kapalı"},
	api.RecordReasonMockedLocation:   {"Simulated location", "Ubicación simulada", "Simulierter Standort", "Sahte konum"},
	api.RecordReasonClockRollback:    {"Phone's clock was changed", "Hora del móvil cambiada", "Handy-Uhr verstellt", "Telefonun saati değiştirildi"},
	api.RecordReasonSharedDevice:     {"Shared phone", "Móvil compartido", "Geteiltes Handy", "Ortak telefon"},
	api.RecordReasonLowAccuracy:      {"Weak location", "Ubicación imprecisa", "Ungenauer Standort", "Zayıf konum"},
	api.RecordReasonLongShift:        {"Long shift", "Turno largo", "Lange Schicht", "Uzun vardiya"},
}

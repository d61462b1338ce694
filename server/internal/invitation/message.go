package invitation

import (
	"errors"
	"fmt"

	"ropeline/server/internal/mail"
)

func (s Service) buildMessage(address string, invited invitation) (mail.Message, error) {
	schedule, scheduleError := invited.formatSchedule()
	qrImage, qrError := invited.encodeQRImage()
	// The guest's name keeps mail clients from collapsing a family's invitations into one thread.
	title := collapseWhitespace(fmt.Sprintf("%s, you’re invited to %s", invited.GuestName, invited.EventName))
	details := []mail.Detail{{Label: "When", Value: schedule}}
	if invited.Venue != "" {
		details = append(details, mail.Detail{Label: "Where", Value: collapseWhitespace(invited.Venue)})
	}
	details = append(details, mail.Detail{
		Label: "Pass", Value: collapseWhitespace(fmt.Sprintf("%s · Admits %d", invited.TierName, invited.Headcount)),
	})
	return mail.Message{
		ToAddress:  address,
		Subject:    title,
		Heading:    title,
		Paragraphs: []string{"Show the code below at the door."},
		Details:    details,
		QRImage:    qrImage,
		CodeLabel:  "Invite code",
		Code:       invited.QRCode,
		LinkLabel:  "Tell us if you’re coming",
		LinkURL:    s.getLinkURL(invited.LinkToken),
		Footnote:   "This invitation is just for you. Whoever has the code can use it, so please don’t forward it.",
	}, errors.Join(scheduleError, qrError)
}

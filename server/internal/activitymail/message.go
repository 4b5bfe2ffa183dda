package activitymail

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"snaglens/server/internal/mail"
	"snaglens/server/internal/model"
)

const (
	maxItemCount = 20

	typeFixReported = "fixReported"
	typeSignedOff   = "signedOff"
)

// notification is one row of claimSQL. A column that does not apply has its zero value.
type notification struct {
	Type      string
	PinID     uuid.UUID
	ActorName string
	// Excerpt is the comment, or the name of the scope that was signed off.
	Excerpt     string
	Email       string
	OrgName     string
	ProjectName string
	LinkLabel   string
	SnagNumber  int
	Title       string
	Room        string
	DueDate     *time.Time
}

func buildAssignmentMessage(notifications []notification) mail.Message {
	var items []mail.Item
	listedPinIDs := map[uuid.UUID]bool{}
	for _, assignment := range notifications {
		if listedPinIDs[assignment.PinID] {
			continue
		}
		listedPinIDs[assignment.PinID] = true
		details := []string{assignment.ProjectName, assignment.Room}
		if assignment.DueDate != nil {
			details = append(details, "Due "+assignment.DueDate.Format("2 Jan 2006"))
		}
		items = append(items, mail.Item{Title: assignment.describeSnag(), Detail: joinDetails(append(details, "From "+assignment.ActorName)...)})
	}
	subject := fmt.Sprintf("%d snags were assigned to you", len(items))
	if len(items) == 1 {
		subject = items[0].Title + " was assigned to you"
	}
	return buildMessage(notifications[0], subject, items)
}

func buildLinkActivityMessage(notifications []notification) mail.Message {
	items := make([]mail.Item, len(notifications))
	for index, activity := range notifications {
		var quote string
		if activity.Excerpt != "" && activity.Type != typeSignedOff {
			quote = "“" + activity.Excerpt + "”"
		}
		items[index] = mail.Item{Title: activity.describeLinkActivity(), Detail: joinDetails(quote, activity.ProjectName, activity.LinkLabel)}
	}
	subject := fmt.Sprintf("%d updates on your share links", len(items))
	if len(items) == 1 {
		subject = items[0].Title
	}
	return buildMessage(notifications[0], subject, items)
}

func buildMessage(first notification, subject string, items []mail.Item) mail.Message {
	if omittedCount := len(items) - maxItemCount; omittedCount > 0 {
		items = append(items[:maxItemCount], mail.Item{Title: fmt.Sprintf("And %d more in the app", omittedCount)})
	}
	return mail.Message{
		To:         first.Email,
		Subject:    subject,
		Heading:    "New in " + first.OrgName,
		Paragraphs: []string{"Open Activity in Snaglens to see the details."},
		Items:      items,
		Footer:     "You can switch these e-mails off under Account in the app.",
	}
}

func (n notification) describeLinkActivity() string {
	switch {
	case n.Type == typeSignedOff:
		return fmt.Sprintf("%s signed off %s", n.ActorName, n.Excerpt)
	case n.Type == typeFixReported:
		return fmt.Sprintf("%s marked %s as fixed", n.ActorName, n.describeSnag())
	case n.PinID != uuid.Nil:
		return fmt.Sprintf("%s commented on %s", n.ActorName, n.describeSnag())
	default:
		return n.ActorName + " left a comment"
	}
}

func (n notification) describeSnag() string {
	reference := model.FormatSnagReference(n.SnagNumber)
	if n.Title == "" {
		return reference
	}
	return fmt.Sprintf("%s (%s)", reference, n.Title)
}

func joinDetails(details ...string) string {
	return strings.Join(slices.DeleteFunc(details, func(detail string) bool { return detail == "" }), " · ")
}

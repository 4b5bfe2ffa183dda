package apptest

import (
	"net/http"

	"snaglens/server/api"
	"snaglens/server/internal/mail"
)

// RequestSignIn requests a code for a lower-case email and returns the mail that holds it.
func (s *Server) RequestSignIn(email string) mail.Message {
	s.t.Helper()
	RequireStatus(s.t, s.NewAnonymousClient().Post("/auth/request", api.SignInRequest{Email: email}), http.StatusNoContent)
	return s.Mail.WaitForMessage(email, "sign-in code")
}

// SignIn signs in through the code flow. The client works in the user's own first organisation.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	verification := api.SignInVerification{Email: &email, Code: new(s.RequestSignIn(email).Code)}
	result := Decode[api.SignInResult](s.t, s.NewAnonymousClient().Post("/auth/verify", verification), http.StatusOK)
	client := &Client{Server: s, Token: result.Token, User: result.User}
	for _, membership := range client.GetMe().Memberships {
		if membership.Status == api.MembershipStatusActive {
			client.OrgID, client.MembershipID = membership.OrgID, membership.ID
			break
		}
	}
	return client
}

// AddMember signs email in and makes it a member of owner's organisation, in which it then works.
func (s *Server) AddMember(owner *Client, email string, role api.Role) *Client {
	s.t.Helper()
	client := s.SignIn(email)
	invitation := owner.Invite(email, role)
	RequireStatus(s.t, client.Post("/invitations/"+invitation.ID.String()+"/accept", nil), http.StatusOK)
	client.OrgID, client.MembershipID = owner.OrgID, invitation.ID
	return client
}

// GetMe returns the client's account.
func (c *Client) GetMe() api.Me {
	c.Server.t.Helper()
	return Decode[api.Me](c.Server.t, c.Get("/me"), http.StatusOK)
}

// Invite invites email to the client's organisation.
func (c *Client) Invite(email string, role api.Role) api.Member {
	c.Server.t.Helper()
	response := c.Post(c.GetOrgPath()+"/members", api.MemberInvitation{Email: email, Role: role})
	return Decode[api.Member](c.Server.t, response, http.StatusCreated)
}

// ListMembers returns the members and invitations of the client's organisation.
func (c *Client) ListMembers() []api.Member {
	c.Server.t.Helper()
	return Decode[[]api.Member](c.Server.t, c.Get(c.GetOrgPath()+"/members"), http.StatusOK)
}

// GetOrgPath returns the path of the client's organisation.
func (c *Client) GetOrgPath() string {
	return "/organisations/" + c.OrgID.String()
}

// GetMembershipPath returns the path of the client's own membership.
func (c *Client) GetMembershipPath() string {
	return c.GetOrgPath() + "/members/" + c.MembershipID.String()
}
